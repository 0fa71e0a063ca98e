import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { moveItem } from '../../utils/moveItem';
import type { PhotoSlot } from '../../utils/photoSlots';
import { tileGrid, type Point } from '../../utils/tileGrid';
import { Draggable } from './Draggable';

interface PhotoGridProps {
  slots: PhotoSlot[];
  canMove: (slot: PhotoSlot) => boolean;
  onMove: (from: number, to: number) => void;
  renderTile: (slot: PhotoSlot, index: number) => ReactNode;
  /** A tile that stays at the end. */
  lastTile: ReactNode;
}

/** Tiles that make room for the one being dragged. */
export function PhotoGrid({
  slots,
  canMove,
  onMove,
  renderTile,
  lastTile,
}: PhotoGridProps) {
  const { width, onLayout } = useWidth();
  const [liftedId, setLiftedId] = useState<string>();
  const [target, setTarget] = useState(0);
  const { side, cornerOf, heightFor, indexAt } = tileGrid(width);
  const lifted = slots.findIndex(({ id }) => id === liftedId);
  const shown = lifted < 0 ? slots : moveItem(slots, lifted, target);
  const end = cornerOf(slots.length);

  const handleDrag = (slot: PhotoSlot, corner: Point) => {
    setLiftedId(slot.id);
    setTarget(indexAt(corner, slots.length));
  };

  const handleDrop = (from: number, corner?: Point) => {
    setLiftedId(undefined);
    const to = corner ? indexAt(corner, slots.length) : from;
    if (to !== from) {
      onMove(from, to);
    }
  };

  return (
    <View
      onLayout={onLayout}
      style={{ height: heightFor(slots.length + (lastTile ? 1 : 0)) }}
    >
      {slots.map((slot, index) => (
        <Draggable
          // Mounted anew once measured, so that tiles do not glide in.
          key={`${slot.id} ${width > 0}`}
          corner={cornerOf(index === lifted ? index : shown.indexOf(slot))}
          side={side}
          enabled={canMove(slot)}
          lifted={index === lifted}
          onDrag={corner => handleDrag(slot, corner)}
          onDrop={corner => handleDrop(index, corner)}
        >
          {renderTile(slot, index)}
        </Draggable>
      ))}
      {lastTile && (
        <View
          style={[
            styles.last,
            { left: end.x, top: end.y, width: side, height: side },
          ]}
        >
          {lastTile}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  last: { position: 'absolute' },
});
