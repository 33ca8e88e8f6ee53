import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '@/components/ui/StatusPill';
import { spacing } from '@/constants/theme';
import type { Loading } from '@/hooks/lists/useLiveList';
import { useNetwork } from '@/lib/device/network';

/** A server that answers within this time needs no marker. */
const UNNOTICED_WAIT = 700;

function WaitingMarker({ label }: { label: string }): ReactElement | null {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), UNNOTICED_WAIT);
    return () => clearTimeout(timer);
  }, []);
  if (!isDue) return null;
  return (
    <View style={styles.anchor}>
      <View role="status" style={[styles.note, styles.floating]}>
        <StatusPill tone="info" icon="sync" label={label} />
      </View>
    </View>
  );
}

/** Says, above content, why it may not be the latest. */
export function ConnectionNote({ of }: { of: Loading }): ReactElement | null {
  const { t } = useTranslation();
  const online = useNetwork((network) => network.online);
  if (!of.known) return null;
  if (!online) {
    return (
      <View role="status" style={styles.note}>
        <StatusPill tone="warm" icon="cloud-offline-outline" label={t('lists.offline')} />
      </View>
    );
  }
  if (of.status === 'live' || of.status === 'denied') return null;
  const label = t(of.status === 'loading' ? 'lists.updating' : 'lists.reconnecting');
  return <WaitingMarker label={label} />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', justifyContent: 'center', paddingBottom: spacing.xs },
  // It lies over the content, which would otherwise jump whenever it comes and goes.
  anchor: { zIndex: 1, pointerEvents: 'none' },
  floating: { position: 'absolute', top: -spacing.xs, left: 0, right: 0 },
});
