import { Button } from './Button';
import { notify } from './Toasts';

export default { title: 'Toasts' };

export const WithUndo = () => (
  <Button
    label="Remove line"
    onPress={() =>
      notify('Oven chips removed', {
        action: {
          label: 'Undo',
          onPress: () => notify('Put back', { tone: 'success' }),
        },
      })
    }
  />
);
