import { create as createQrCode, type BitMatrix } from 'qrcode';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

interface QrCodeProps {
  value: string;
  size: number;
}

/** One unit square for each dark module. A single path leaves no seams between the squares. */
function traceModules({ data, size }: BitMatrix): string {
  return Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
}

/** Draws the dark modules only. The caller supplies the background (`qrBackground`) and margin. */
export function QrCode({ value, size }: QrCodeProps): ReactElement {
  const { colors } = useTheme();
  const { modules } = createQrCode(value);

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={traceModules(modules)} fill={colors.qrForeground} />
    </Svg>
  );
}
