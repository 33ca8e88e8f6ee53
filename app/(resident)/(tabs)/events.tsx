import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Agenda } from '@/components/events/Agenda';
import { EventFilters, type EventFilter } from '@/components/events/EventFilters';
import { MonthEvents } from '@/components/events/MonthEvents';
import { RegionEvents } from '@/components/events/RegionEvents';
import { NoGroupsTab } from '@/components/guests/NoGroupsTab';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import { isGuestWithoutGroups } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { openComposer } from '@/lib/navigation';

const VIEWS = ['list', 'month', 'agenda'] as const;

export default function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [chosen, setFilter] = useState<EventFilter>('all');
  const filter = view === 'month' && chosen === 'week' ? 'all' : chosen;
  const views = VIEWS.map((value) => ({ value, label: t(`events.views.${value}`) }));

  function browse(): void {
    setView('list');
    setFilter('all');
  }

  if (isGuestWithoutGroups(user)) return <NoGroupsTab title={t('tabs.events')} />;
  return (
    <TabScreen
      wide
      title={t('tabs.events')}
      add={{ label: t('events.new'), onPress: () => openComposer({ type: 'event' }) }}
    >
      <View style={styles.views}>
        <Segments label={t('events.view')} options={views} value={view} onChange={setView} />
      </View>
      {view !== 'agenda' && (
        <EventFilters offersWeek={view === 'list'} value={filter} onChange={setFilter} />
      )}
      {view === 'list' && <RegionEvents filter={filter} />}
      {view === 'month' && <MonthEvents onlyAccepted={filter === 'accepted'} />}
      {view === 'agenda' && <Agenda onBrowse={browse} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: spacing.md } });
