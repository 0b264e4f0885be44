export { TorchButton, TypeCodeButton } from './components/ScannerButtons';
export { ScannerPane } from './components/ScannerPane';
export { ScanProductButton } from './components/ScanProductButton';
export { useScanner, type Verdict } from './hooks/useScanner';
