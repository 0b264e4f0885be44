import { Button } from './Button';
import { Chip } from './Chip';
import { useConfirm } from './Confirm';
import { Row } from './Row';
import { Section } from './Section';
import { notify } from './Toasts';

export default { title: 'Confirm' };

export function Question() {
  const confirm = useConfirm();
  async function submit() {
    const yes = await confirm({
      title: 'The 14:00 cut-off has passed',
      message: 'This order has not been submitted yet.',
      content: (
        <Section>
          <Row struck tone="muted" label="Thursday 7 January, AM" value="Was" />
          <Row
            strong
            label="Friday 8 January, AM"
            value={<Chip tone="warning" label="New window" />}
          />
        </Section>
      ),
      confirmLabel: 'Submit for Friday',
      cancelLabel: 'Keep as draft',
    });
    notify(yes ? 'Submitted' : 'Kept as a draft');
  }
  return <Button label="Submit" onPress={submit} />;
}
