import { getById } from '../../ledger/ledger';
import type { Account } from '../../ledger/schema';
import type { Report } from './context';
import { type Content, type Html, markup, typed } from './html';

function listed(label: string, names: readonly string[]): Content {
  const items = names.map((name, index) => [index > 0 && ', ', typed(name)]);
  return (
    names.length > 0 &&
    markup`<p><span class="muted">${label}</span> ${items}</p>`
  );
}

function filterLines({ ledger, selection: { scope }, t }: Report): Content {
  const { accountIds = [], categoryIds = [], types = [], text } = scope;
  return [
    listed(
      t('pdf.accounts'),
      accountIds.map(id => getById(ledger.accounts, id).name),
    ),
    listed(
      t('pdf.categories'),
      categoryIds.map(id => getById(ledger.categories, id).name),
    ),
    listed(
      t('pdf.types'),
      types.map(type => t(`common.${type}`)),
    ),
    listed(t('pdf.search'), text ? [text] : []),
  ];
}

/** Says what the document covers. A statement, which is of one `account`, is headed by its name. */
export function heading(
  report: Report,
  kind: string,
  account: Account | undefined,
): Html {
  const { ledger, selection, periodName, today, formats, t } = report;
  const days = formats.range(selection.range);
  const facts = account
    ? [days, t('pdf.amountsIn', { currency: account.currency })]
    : [
        days !== periodName && days,
        !selection.scope.accountIds?.length && t('pdf.allAccounts'),
        t('pdf.totalsIn', { currency: ledger.settings.baseCurrency }),
      ];
  return markup`<header>
<div class="masthead"><span class="kind">${kind}</span><span class="muted">${t('pdf.created', { day: formats.day(today) })}</span></div>
<h1>${account ? typed(account.name) : periodName}</h1>
<p class="muted">${facts.filter(Boolean).join(' · ')}</p>
${!account && filterLines(report)}</header>`;
}
