import {useState, type ReactNode} from 'react';
import {createRequiredContext} from './requiredContext';

type Choice = [clubId: string | null, choose: (clubId: string) => void];

const [ChoiceContext, useStaffClubChoice] =
  createRequiredContext<Choice>('Staff club');
export {useStaffClubChoice};

interface StaffClubProviderProps {
  children: ReactNode;
}

/** Holds the club that an admin has chosen, for every staff screen. */
const StaffClubProvider = ({children}: StaffClubProviderProps) => {
  const choice = useState<string | null>(null);
  return <ChoiceContext value={choice}>{children}</ChoiceContext>;
};

export default StaffClubProvider;
