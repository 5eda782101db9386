// Metro picks the .ios or .android file. TypeScript reads this one for both.
import type {ComponentType} from 'react';
import type {DateTimeDialogProps} from './types';

declare const DateTimeDialog: ComponentType<DateTimeDialogProps>;

export default DateTimeDialog;
