import {useNavigation} from '@react-navigation/native';
import {InlineError, SelectField, TextButton} from '../../components';
import {useAllPartners} from '../../hooks/deals/usePartners';

interface PartnerFieldProps {
  /** Stands in for the choice until the partners have loaded. */
  storedName?: string;
}

const PartnerField = ({storedName}: PartnerFieldProps) => {
  const navigation = useNavigation();
  const {data: partners, error, refetch} = useAllPartners();
  const options = (partners ?? []).map(({id, name, category}) => ({
    value: id,
    label: name,
    caption: category,
  }));

  return (
    <>
      <SelectField
        name="partnerId"
        label="Partner"
        placeholder={storedName}
        options={options}
      />
      <InlineError error={error} onRetry={refetch} />
      {partners?.length === 0 && (
        <TextButton
          label="Add your first partner"
          onPress={() => navigation.navigate('PartnerEditor', {})}
        />
      )}
    </>
  );
};

export default PartnerField;
