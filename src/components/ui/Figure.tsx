import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Colour } from '../../theme';
import { AppText } from './AppText';
import { FitText } from './FitText';
import { useTextRoom } from './useTextScale';

interface FigureProps {
  label: string;
  value: string;
  detail?: string;
  colour?: Colour;
  /** A card's main figure. Any other shares a wrapping `Row` equally with its neighbours. */
  hero?: boolean;
  /** Goes on the figure alone. */
  testID?: string;
}

/** A labelled amount inside a card. */
export function Figure({
  label,
  value,
  detail,
  colour,
  hero,
  testID,
}: FigureProps): ReactElement {
  const share = useTextRoom(112);
  return (
    <View accessible style={!hero && share}>
      <AppText variant="label" colour="muted">
        {label}
      </AppText>
      <FitText
        variant={hero ? 'hero' : 'subtitle'}
        colour={colour}
        testID={testID}
      >
        {value}
      </FitText>
      {detail ? (
        <AppText variant="detail" colour="muted">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
