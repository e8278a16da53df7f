import Sheet from '../../common/components/Sheet.js';
import useServices from '../../common/hooks/useServices.js';
import FiltersForm from './FiltersForm.js';

const SNAP_POINTS = ['100%'];

export default function FiltersSheet({ searchParameters, onClose }) {
  const { search } = useServices();

  function handleApply(filters) {
    search.updateQuery(filters);
    onClose();
  }

  // The sheet's pan gesture would take the slider's drags.
  return (
    <Sheet
      enableContentPanningGesture={false}
      enableDynamicSizing={false}
      snapPoints={SNAP_POINTS}
      onDismiss={onClose}
    >
      <FiltersForm searchParameters={searchParameters} onApply={handleApply} onClose={onClose} />
    </Sheet>
  );
}
