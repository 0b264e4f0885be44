export { Countdown, CutoffRow } from './components/Cutoff';
export { DiscardButton } from './components/DiscardButton';
export { DispatchRow, shownStatus } from './components/DispatchRow';
export { DispatchSection } from './components/DispatchSection';
export { DraftNotices } from './components/DraftNotices';
export { LineEditor, type LineEditorHandle } from './components/LineEditor';
export { LineRow, LinesPage } from './components/LinesPage';
export { OrderRow } from './components/OrderRow';
export { ProductPicture, ProductPictures } from './components/ProductPicture';
export { ProductSearch } from './components/ProductSearch';
export { ProgressChips } from './components/ProgressChips';
export { QuantityPage } from './components/QuantityPage';
export { QuantityRow } from './components/QuantityRow';
export { ReasonSheet } from './components/ReasonSheet';
export { ReturnRow } from './components/ReturnRow';
export { ReviewButton } from './components/ReviewButton';
export { StatusTimeline } from './components/StatusTimeline';
export { useCategoryChoice } from './hooks/useCategoryChoice';
export { useKeying } from './hooks/useKeying';
export { type Ordering, useOrdering } from './hooks/useOrdering';
export { useProductSearch } from './hooks/useProductSearch';
export { useUnusualQuestion } from './hooks/useUnusualQuestion';
export { needsQuestion, type QuantityItem } from './keying';
export {
  amountText,
  firstFew,
  nameText,
  piecesText,
  quantityErrorText,
  sumText,
  totalsText,
} from './lineText';
export { orderItem } from './quantityItems';
