import type { TraceMatch, TraceMatches } from '@runut/domain/evidence/trace';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import { useTraceSearchQuery } from '../../../store/evidence';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Loaded } from '../../ui/feedback/Loaded';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { TARGETS } from '../holds/targets';
import { spelled } from './spelled';
import { TraceView } from './TraceView';

function Prompt({ title }: { title: string }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Body>
      <EmptyState icon="source-branch" title={title} hint={t('trace.hint')}>
        <Button
          kind="outline"
          icon="qrcode-scan"
          label={t('trace.scan')}
          onPress={() => go.to('Scan')}
        />
      </EmptyState>
    </Body>
  );
}

function MatchRow({ match }: { match: TraceMatch }) {
  const format = useFormat();
  const go = useGo();
  // A serial is unique, so a label is never one match among several.
  if (match.kind === 'label') return null;
  const { name, detail } = spelled(match);
  const lines = match.date ? [detail, format.date(match.date)] : [detail];
  return (
    <Row
      icon={TARGETS[match.kind].icon}
      title={name}
      lines={lines}
      onPress={() => go.to('Trace', { start: match })}
    />
  );
}

function Matches({ items, hasMore }: TraceMatches) {
  const { t } = useTranslation();
  const [first] = items;
  if (!first) return <Prompt title={t('trace.noMatch')} />;
  if (items.length === 1) return <TraceView kind={first.kind} id={first.id} />;
  return (
    <Body>
      <Text color="muted">
        {t(hasMore ? 'trace.manyMatches' : 'trace.matches', { found: items.length })}
      </Text>
      {items.map((match) => (
        <MatchRow key={match.id} match={match} />
      ))}
    </Body>
  );
}

const Results = ({ text }: { text: string }) => (
  <Loaded query={useTraceSearchQuery(text)}>{(matches) => <Matches {...matches} />}</Loaded>
);

/** Starts a trace from typed or scanned text. */
export function TraceSearch({ initial }: { initial: string }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const [asked, setAsked] = useState(initial);

  function type(text: string) {
    setTyped(text);
    if (text === '') setAsked('');
  }

  return (
    <>
      <SearchField
        label={t('trace.search')}
        value={typed}
        onChange={type}
        onSubmit={() => setAsked(typed.trim())}
      />
      {asked ? <Results key={asked} text={asked} /> : <Prompt title={t('trace.prompt')} />}
    </>
  );
}
