export {default as Badge, withCount} from './basics/Badge';
export {default as Button} from './basics/Button';
export {default as Chip} from './basics/Chip';
export {default as Disc} from './basics/Disc';
export {default as Icon, type IconName} from './basics/Icon';
export {default as IconButton} from './basics/IconButton';
export {default as Ordinal} from './basics/Ordinal';
export {default as Tag} from './basics/Tag';
export {default as Text} from './basics/Text';
export {default as TextButton} from './basics/TextButton';
export {default as Touchable} from './basics/Touchable';

export {default as Card} from './content/Card';
export {default as CopyableCode} from './content/CopyableCode';
export {default as FactPairs} from './content/FactPairs';
export {default as HeroCard} from './content/HeroCard';
export {default as NewsRow} from './content/NewsRow';
export {default as QrCode} from './content/QrCode';
export {default as Ring} from './content/Ring';
export {default as Row} from './content/Row';
export {default as Rows} from './content/Rows';
export {default as SessionRow} from './content/SessionRow';
export {default as BookingRow} from './content/BookingRow';
export {default as SideBySide} from './content/SideBySide';
export {default as TileMenu} from './content/TileMenu';
export {default as TimeBlock} from './content/TimeBlock';

export {default as ChipGroup} from './controls/ChipGroup';
export {default as ClubSelector} from './controls/ClubSelector';
export {default as DayStrip} from './controls/DayStrip';
export {default as OptionSheet, type Option} from './controls/OptionSheet';
export {default as SearchBox} from './controls/SearchBox';
export {default as Sheet} from './controls/Sheet';
export {default as SwitchRow} from './controls/SwitchRow';
export {default as Tabs} from './controls/Tabs';

export {default as AlertText} from './feedback/AlertText';
export {
  default as ConfirmProvider,
  useConfirm,
  type Question,
} from './feedback/ConfirmProvider';
export {default as EmptyState} from './feedback/EmptyState';
export {default as InlineError} from './feedback/InlineError';
export {default as Loaded} from './feedback/Loaded';
export {default as LoadedRows} from './feedback/LoadedRows';
export {default as Pending} from './feedback/Pending';
export {default as Toasts, showPush, showSuccess} from './feedback/Toasts';
export {useAnnouncement} from './feedback/useAnnouncement';

export {default as CountryField} from './fields/CountryField';
export {default as DateTimeField} from './fields/DateTimeField';
export {default as Input} from './fields/Input';
export {default as Labelled} from './fields/Labelled';
export {default as MultiSelectField} from './fields/MultiSelectField';
export {default as NameAndPhoneFields} from './fields/NameAndPhoneFields';
export {default as EmailField} from './fields/EmailField';
export {default as PasswordField} from './fields/PasswordField';
export {default as PickerButton} from './fields/PickerButton';
export {default as SelectField} from './fields/SelectField';
export {default as SwitchField} from './fields/SwitchField';
export {default as TextField} from './fields/TextField';
export {pillStyles} from './fields/pillStyles';
export {useFormField} from './fields/useFormField';

export {default as BrandFrame} from './frames/BrandFrame';
export {default as FormFrame} from './frames/FormFrame';
export {default as Frame} from './frames/Frame';
export {default as ListFrame} from './frames/ListFrame';
export {default as PendingFrame} from './frames/PendingFrame';
export {default as ScrollFrame} from './frames/ScrollFrame';

export {default as ResultCards} from './assessments/ResultCards';
export {default as ResultFacts} from './assessments/ResultFacts';
export {default as ContactCard} from './people/ContactCard';
export {default as PeopleFinder} from './people/PeopleFinder';
export {default as QrScanner} from './scanner/QrScanner';
