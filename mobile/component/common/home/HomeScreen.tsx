import { may } from '@runut/domain/account/permissions';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { useIsFirstSync } from '../../../store/hooks';
import { useSummaryQuery } from '../../../store/summary';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/feedback/Loaded';
import { Row } from '../../ui/Row';
import { Footer, Screen } from '../../ui/Screen';
import { useRefresh } from '../../ui/useRefresh';
import { SyncCard } from '../sync-queue/SyncCard';
import { Greeting } from './Greeting';
import { HarvestChart } from './HarvestChart';
import { HoldsAlert } from './HoldsAlert';
import { mainAction } from './main-action';
import { ShipmentsCard } from './ShipmentsCard';
import { Tiles } from './Tiles';
import { useToday } from './useToday';

export function HomeScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { role } = useUser();
  const isOfficer = may(role, 'inspect');
  const summary = useSummaryQuery(useToday());
  const isFirstSync = useIsFirstSync();
  const action = !isFirstSync && summary.data && mainAction(role, summary.data);
  return (
    <Screen>
      <Body refreshControl={useRefresh()}>
        <Greeting />
        <SyncCard />
        <Loaded query={summary}>
          {({ counts, shipments, weeks }) => (
            <>
              {!isOfficer && counts.holds > 0 && <HoldsAlert count={counts.holds} />}
              <Tiles counts={counts} />
              <ShipmentsCard shipments={shipments} />
              {isOfficer && (
                <Row
                  icon="source-branch"
                  title={t('home.trace')}
                  lines={[t('home.traceHint')]}
                  onPress={() => go.to('Trace')}
                />
              )}
              <HarvestChart weeks={weeks} />
            </>
          )}
        </Loaded>
      </Body>
      {action && (
        <Footer>
          <Button
            icon={action.icon}
            label={t(`home.action.${action.label}`)}
            onPress={() => go.to(...action.opens)}
          />
        </Footer>
      )}
    </Screen>
  );
}
