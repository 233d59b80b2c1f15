import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { FigureTile } from '../../../components/ui/FigureTile';
import { Stack } from '../../../components/ui/Stack';
import type { Gaps } from '../../../ledger/valuation';
import { GapTags } from '../../common/GapTags';

interface InsightTileProps extends Omit<
  ComponentProps<typeof FigureTile>,
  'value' | 'badge'
> {
  /** A dash stands in where there is no figure. */
  value?: string;
  detail: string;
  gaps?: Gaps;
  testID: string;
}

export function InsightTile({
  value = '–',
  detail,
  gaps,
  ...tile
}: InsightTileProps): ReactElement {
  return (
    <FigureTile
      {...tile}
      value={value}
      badge={
        <Stack gap="xs" style={styles.details}>
          <AppText
            variant="caption"
            colour="muted"
            testID={`${tile.testID}-detail`}
          >
            {detail}
          </AppText>
          {gaps && <GapTags gaps={gaps} />}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch' },
});
