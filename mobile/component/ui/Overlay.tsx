import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Modal } from 'react-native-paper';
import { Layer } from './Layer';
import { PlacementContext } from './placement';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A `Screen` laid over the current one, which keeps its state: a picker, or a disclosure. */
export const Overlay = ({ label, onClose, children }: Props) => (
  <Layer>
    <Modal
      visible
      onDismiss={onClose}
      style={{ marginTop: 0, marginBottom: 0 }}
      // On iOS Paper nests two views here, and `flex` would leave the inner one with no height.
      contentContainerStyle={{ height: '100%' }}
    >
      <PlacementContext value={{ isInTabs: false, onBack: onClose }}>
        <View role="dialog" aria-label={label} className="flex-1">
          {children}
        </View>
      </PlacementContext>
    </Modal>
  </Layer>
);
