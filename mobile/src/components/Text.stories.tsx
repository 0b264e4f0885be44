import { typography } from '@/theme';

import { Text } from './Text';

export default { title: 'Text' };

const variants = Object.keys(typography) as (keyof typeof typography)[];

export const Variants = () =>
  variants.map(variant => (
    <Text key={variant} variant={variant}>
      {variant}
    </Text>
  ));
