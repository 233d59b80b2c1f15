import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { capitalised } from './capitalised';
import { TitleRow } from './TitleRow';

interface SectionTitleProps {
  title: string;
  /** A total or a count, at the right. */
  detail?: string;
}

export function SectionTitle({
  title,
  detail,
}: SectionTitleProps): ReactElement {
  return (
    <TitleRow title={capitalised(title)} style={styles.row}>
      {detail ? (
        <AppText variant="label" colour="muted">
          {detail}
        </AppText>
      ) : null}
    </TitleRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
  },
});
