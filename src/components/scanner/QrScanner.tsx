interface QrScannerProps {
  onCode(text: string): void;
}

const QrScanner = (_props: QrScannerProps) => null;

export default QrScanner;
