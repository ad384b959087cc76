import { type ReactElement, useState } from 'react';
import {
  type Book,
  BOOK_WORDS,
  bookLabelOf,
  type BookLine,
  type Day,
  type EntryFigure,
  REPORT_FIGURES,
  reportRoutes,
  MONEY_BOOKS,
} from '@lending/core';
import { Card, FilterPills, Loaded, Notice, Page, StatementRow } from '@/components/base';
import { BranchFilter } from '@/components/form';
import { BookRows } from '@/components/reports/BookRows';
import { DayPicker, PeriodPicker } from '@/components/reports/ReportFilters';
import { Definitions, ImportNotice } from '@/components/reports/ReportNotes';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { REPORT_READ, useReportPeriod } from '@/hooks/useReportPeriod';
import { useMe, useMoney } from '@/hooks/useSession';

const REPORTS = [
  { value: 'income', label: 'Income and costs' },
  { value: 'sheet', label: 'Balance sheet' },
  { value: 'trial', label: 'Trial balance' },
] as const;

const { profit } = REPORT_FIGURES;

export function BooksScreen(): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const { organization } = useMe();
  const [shown, setShown] = useState<(typeof REPORTS)[number]['value']>('income');
  const period = useReportPeriod();
  const [branchId, setBranchId] = useState<string>();
  const [day, setDay] = useState<Day | null>(useToday());
  const [inPeriod, onDay] = [{ ...period.range, branchId }, { to: day ?? undefined }];
  const income = useRead(
    reportRoutes.incomeAndCosts,
    { query: inPeriod },
    { ...REPORT_READ, skip: shown !== 'income' },
  );
  const sheet = useRead(
    reportRoutes.balanceSheet,
    { query: onDay },
    { ...REPORT_READ, skip: shown !== 'sheet' },
  );
  const trial = useRead(
    reportRoutes.trialBalance,
    { query: onDay },
    { ...REPORT_READ, skip: shown !== 'trial' },
  );
  const open = (figure: EntryFigure): void =>
    go.open('ReportEntries', { ...(shown === 'income' ? inPeriod : onDay), figure });
  const wordsOf = (lines: { book: Book }[]): { label: string; definition: string }[] =>
    lines.map(({ book }) => ({ ...BOOK_WORDS[book], label: bookLabelOf(organization, book) }));

  return (
    <Page title="The books" reads={[{ income, sheet, trial }[shown]]}>
      <FilterPills label="Report" options={REPORTS} value={shown} onChange={setShown} />
      {shown === 'income' ? (
        <>
          <BranchFilter value={branchId} onChange={setBranchId} />
          <PeriodPicker period={period} />
          <Loaded read={income}>
            {(data) => (
              <>
                <ImportNotice importedOn={data.importedOn} />
                <Card rows>
                  <StatementRow
                    total
                    label={profit.label}
                    value={money(data.profit)}
                    tone={data.profit < 0 ? 'bad' : 'good'}
                    onPress={() => open('profit')}
                  />
                </Card>
                <BookRows title="Income" lines={data.income} onOpen={open} />
                <BookRows title="Costs" lines={data.costs} onOpen={open} />
                <Definitions figures={[profit, ...wordsOf([...data.income, ...data.costs])]} />
              </>
            )}
          </Loaded>
        </>
      ) : (
        <DayPicker value={day} onChange={setDay} />
      )}
      {shown === 'sheet' && (
        <Loaded read={sheet}>
          {(data) => (
            <>
              <ImportNotice importedOn={data.importedOn} />
              <BelowZero assets={data.assets} />
              <BookRows title="What you have" lines={data.assets} onOpen={open} />
              <BookRows title="What you owe" lines={data.liabilities} onOpen={open} />
              <BookRows title="What is the owners'" lines={data.equity} profit={data.profit} onOpen={open} />
              <Definitions
                figures={[...wordsOf([...data.assets, ...data.liabilities, ...data.equity]), profit]}
              />
            </>
          )}
        </Loaded>
      )}
      {shown === 'trial' && (
        <Loaded read={trial}>
          {({ items, importedOn }) => (
            <>
              <ImportNotice importedOn={importedOn} />
              {(['debit', 'credit'] as const).map((side) => (
                <BookRows
                  key={side}
                  title={side === 'debit' ? 'Debits' : 'Credits'}
                  lines={items
                    .filter((item) => item[side] > 0)
                    .map((item) => ({ book: item.book, amount: item[side] }))}
                  onOpen={open}
                />
              ))}
              <Definitions
                figures={[TRIAL_BALANCE, ...wordsOf(items.filter(({ debit, credit }) => debit + credit > 0))]}
              />
            </>
          )}
        </Loaded>
      )}
    </Page>
  );
}

const TRIAL_BALANCE = {
  label: 'Trial balance',
  definition: "Each book's net since the beginning, on one side. The two totals are equal.",
};

/** Lending from money that the books were never told of is what every new lender does first. */
function BelowZero({ assets }: { assets: BookLine[] }): ReactElement | null {
  const go = useGo();
  if (!assets.some(({ book, amount }) => amount < 0 && MONEY_BOOKS.some((name) => name === book)))
    return null;
  return (
    <Notice
      tone="warning"
      title="Some money is below zero"
      message="More has gone out than the books saw come in. An administrator can record the opening cash, capital or transfer that is missing."
      action={
        go.canOpen('NewBookEntry')
          ? { label: 'Record it', onPress: () => go.open('NewBookEntry', { kind: 'opening_cash' }) }
          : undefined
      }
    />
  );
}
