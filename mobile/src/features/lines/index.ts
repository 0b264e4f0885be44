export { CatalogueLoad } from './components/CatalogueLoad';
export { DispatchRow, shownStatus } from './components/DispatchRow';
export { DispatchSection } from './components/DispatchSection';
export { LineEditor } from './components/LineEditor';
export { LineRow, LinesPage } from './components/LinesPage';
export { ProductPicture } from './components/ProductPicture';
export { noMatches, ProductSearch } from './components/ProductSearch';
export { ProgressChips } from './components/ProgressChips';
export { QuantityPage } from './components/QuantityPage';
export { QuantityRow } from './components/QuantityRow';
export { ReasonSheet } from './components/ReasonSheet';
export { ReturnRow } from './components/ReturnRow';
export { StatusTimeline } from './components/StatusTimeline';
export { useKeying } from './hooks/useKeying';
export { useProductList } from './hooks/useProductList';
export { useUnusualQuestion } from './hooks/useUnusualQuestion';
export { needsQuestion } from './keying';
export {
  amountText,
  piecesText,
  quantityErrorText,
  sumText,
  totalsText,
} from './lineText';
export { orderItem } from './quantityItems';
