import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { SHADOWS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { BillingControls } from './billing/billing-controls';
import type { FakeBilling } from './billing/fake-billing';
import type { DevTurntable } from './listening/create-dev-turntable';
import { InputControls } from './listening/input-controls';
import { TurntableControls } from './listening/turntable-controls';

const PAGES = [
  { value: 'turntable', label: 'Turntable' },
  { value: 'input', label: 'Input' },
  { value: 'billing', label: 'Billing' },
] as const;

interface DevControlsProps {
  turntable: DevTurntable;
  billing: FakeBilling;
}

/** A tab on the edge of every screen that opens the stand-ins' controls. */
export function DevControls({ turntable, billing }: DevControlsProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [page, setPage] = useState<(typeof PAGES)[number]['value']>('turntable');
  const close = (): void => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label="Dev controls"
        onPress={() => setIsOpen(true)}
        style={[styles.tab, { right: insets.right, backgroundColor: colors.accent }]}
      >
        <Icon name="flask" tone="onAccent" />
      </Touchable>
      <Sheet title="Dev controls" isOpen={isOpen} onClose={close}>
        <SegmentedControl label="Page" options={PAGES} value={page} onChange={setPage} />
        {page === 'turntable' && <TurntableControls turntable={turntable} onNeedleMove={close} />}
        {page === 'input' && <InputControls turntable={turntable} />}
        {page === 'billing' && <BillingControls billing={billing} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '18%',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.pill,
    borderBottomLeftRadius: RADIUS.pill,
    boxShadow: SHADOWS.control,
  },
});
