import { Banner, Notice } from './Notice';
import { notify } from './Toasts';

export default { title: 'Notice' };

const onPress = () => notify('Pressed');

export const NoticesAndBanners = () => (
  <>
    <Notice message="Sam changed this line a minute ago." />
    <Notice
      tone="warning"
      title="Already ordered"
      message="Oven chips are in OR-10452."
      actions={[
        { label: 'Add', onPress },
        { label: 'Drop', onPress },
      ]}
    />
    <Notice tone="danger" message="Wrong email or password." />
    <Banner
      icon="cloud-off-outline"
      message="Offline – 2 items waiting"
      onPress={onPress}
    />
    <Banner solid tone="success" message="Pallet 9 received" />
  </>
);
