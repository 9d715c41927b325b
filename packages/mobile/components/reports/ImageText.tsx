import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../ui/Text';

/** Text inside a shared image: one line, in the colour for the hero background, by default. */
export function ImageText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text color="onHero" numberOfLines={1} {...props} />;
}
