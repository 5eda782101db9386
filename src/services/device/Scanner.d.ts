// Metro picks the .ios or .android file. TypeScript reads this one for both.
import type {ComponentType} from 'react';
import type {ScannerProps} from './types';

declare const Scanner: ComponentType<ScannerProps>;

export default Scanner;
