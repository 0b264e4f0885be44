import { Button, IconButton } from './Button';
import { SideBySide } from './Stack';
import { notify } from './Toasts';

export default { title: 'Button' };

const onPress = () => notify('Pressed');
const slowly = () => new Promise(resolve => setTimeout(resolve, 1500));

export const Variants = () => (
  <>
    <Button label="Confirm receipt" onPress={slowly} />
    <SideBySide>
      <Button
        variant="tonal"
        icon="keyboard-outline"
        label="Type code"
        onPress={onPress}
      />
      <Button label="Check lines" onPress={onPress} />
    </SideBySide>
    <Button variant="danger" label="Discard draft" onPress={onPress} />
    <Button variant="plain" label="Keep as draft" onPress={onPress} />
    <Button busy label="Submitting" onPress={onPress} />
    <Button disabled label="Add to order" onPress={onPress} />
    <IconButton icon="flashlight" label="Torch" onPress={onPress} />
  </>
);
