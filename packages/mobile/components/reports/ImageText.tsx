import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../ui/Text';

/** Text inside a shared image, which must look the same whatever the sender's text size. */
export function ImageText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text allowFontScaling={false} color="onHero" numberOfLines={1} {...props} />;
}
