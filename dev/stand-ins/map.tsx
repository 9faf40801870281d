import { COLORS } from '@runut/mobile/constants/theme';
import type { PinMapProps } from '@runut/mobile/services/device/map';
import { useState, type PointerEvent } from 'react';

const PIXELS_PER_DEGREE = 100_000;

const FARMLAND = `<svg xmlns="http://www.w3.org/2000/svg" width="420" height="280">
  <pattern id="trees" width="18" height="18" patternUnits="userSpaceOnUse" patternTransform="rotate(8)">
    <rect width="18" height="18" fill="#CFE3BF"/><circle cx="9" cy="9" r="5" fill="#A9CC94"/>
  </pattern>
  <rect width="420" height="280" fill="#E6EFDC"/>
  <path d="M14 12H128L140 84L12 98ZM180 130L300 138L306 200L172 206ZM290 14H406V100L282 96Z" fill="url(#trees)"/>
  <path d="M166 12H276L268 92L176 78ZM14 128L140 118L136 204L16 196Z" fill="#EFEBCB"/>
  <path d="M318 142L408 134V204L322 208Z" fill="#D7E7C8"/>
  <path d="M0 240Q105 205 210 240T420 240" fill="none" stroke="#B5D8EE" stroke-width="12"/>
  <path d="M0 112Q105 88 210 112T420 112M150 0Q168 70 156 140T150 280" fill="none" stroke="#FFF" stroke-width="7"/>
</svg>`;

/** Made-up farmland in place of map tiles, under a pin that drags to scale. */
export function SketchMap({ pin, label, onMove }: PinMapProps) {
  const [grip, setGrip] = useState<{ x: number; y: number }>();
  const [moved, setMoved] = useState({ x: 0, y: 0 });

  function pickUp(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setGrip({ x: event.clientX, y: event.clientY });
  }

  function drop() {
    onMove?.({
      lat: pin.lat - moved.y / PIXELS_PER_DEGREE,
      lng: pin.lng + moved.x / PIXELS_PER_DEGREE,
    });
    setGrip(undefined);
    setMoved({ x: 0, y: 0 });
  }

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        backgroundImage: `url("data:image/svg+xml,${encodeURIComponent(FARMLAND)}")`,
        backgroundPositionX: (-pin.lng * PIXELS_PER_DEGREE) % 420,
        backgroundPositionY: (pin.lat * PIXELS_PER_DEGREE) % 280,
      }}
    >
      <svg
        role="img"
        aria-label={label}
        viewBox="0 0 48 48"
        onPointerDown={onMove && pickUp}
        onPointerMove={
          grip && (({ clientX, clientY }) => setMoved({ x: clientX - grip.x, y: clientY - grip.y }))
        }
        onLostPointerCapture={drop}
        style={{
          position: 'absolute',
          left: '50%',
          top: '50%',
          width: 48,
          translate: `${moved.x - 24}px ${moved.y - 44}px`,
          cursor: onMove && 'grab',
          touchAction: 'none',
          userSelect: 'none',
        }}
      >
        <ellipse cx="24" cy="44" rx="8" ry="3" opacity="0.2" />
        <path d="M24 44C14 31 10 25 10 18a14 14 0 0 1 28 0c0 7-4 13-14 26Z" fill={COLORS.plum} />
        <circle cx="24" cy="18" r="5" fill={COLORS.white} />
      </svg>
    </div>
  );
}
