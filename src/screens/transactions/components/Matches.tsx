import { memo, type ReactElement, useMemo } from 'react';
import { useFormats } from '../../../components/format/useFormats';
import { dayNet } from '../../../ledger/dayNet';
import {
  type EntryFilter,
  isFiltered,
  newestEntries,
} from '../../../ledger/search';
import { useLedger } from '../../../state/LedgerProvider';
import { EntryList } from '../../common/EntryList';
import { UnreadableTag } from '../../common/UnreadableTag';
import { usePaging } from '../../common/usePaging';
import { WhenLoaded } from '../../common/WhenLoaded';
import { MatchSummary } from './MatchSummary';
import { NoMatches } from './NoMatches';

interface MatchesProps {
  filter: EntryFilter;
  onAllTime: () => void;
  onClear: () => void;
}

/** Memoised, so that a keystroke shows in the search field before the list follows. */
export const Matches = memo(function MatchesContent(
  props: MatchesProps,
): ReactElement {
  const { filter } = props;
  const formats = useFormats();
  const ledger = useLedger();
  const { limit, showMore } = usePaging(filter);
  const items = useMemo(
    () => newestEntries(ledger, filter, limit).map(entry => ({ entry })),
    [ledger, filter, limit],
  );
  return (
    <>
      <UnreadableTag range={filter.range} />
      {isFiltered(filter) && items.length > 0 && (
        <MatchSummary filter={filter} />
      )}
      <EntryList
        items={items}
        query={filter}
        onNearEnd={showMore}
        dayDetail={day => {
          const net = dayNet(ledger, filter, day);
          return net
            ? formats.money(net.minor, net.currency, { signed: true })
            : undefined;
        }}
        empty={
          <WhenLoaded>
            <NoMatches {...props} />
          </WhenLoaded>
        }
      />
    </>
  );
});
