import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import type { DisplayMode } from '@/features/core/length/format';
import { describeCut } from '@/features/core/run/describe';
import type { PieceCount } from '@/features/core/run/layout';

export function PieceLine({ piece, mode }: { piece: PieceCount; mode: DisplayMode }): ReactElement {
  return (
    <Text tone="muted">
      <Text variant="figure">{describeCut(piece, mode)}</Text>
      {piece.label !== null && `  ${piece.label}`}
    </Text>
  );
}
