export const MAX_SCALE = 8;

/** A picture's scale, and how far its centre lies from that of its box. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

/** The middle of the fingers, and how far apart they are: 0 for one finger. */
export interface Grip {
  x: number;
  y: number;
  spread: number;
}

interface Box {
  width: number;
  height: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

export function gripOf([first, second = first]: { pageX: number; pageY: number }[]): Grip | null {
  if (!first || !second) return null;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Zooms about the middle of the box, and never lets the picture leave it. */
export function zoomed(zoom: Zoom, factor: number, box: Box): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const kept = (offset: number, side: number) => {
    const slack = (side * (scale - 1)) / 2;
    return clamp((offset * scale) / zoom.scale, -slack, slack);
  };
  return { scale, x: kept(zoom.x, box.width), y: kept(zoom.y, box.height) };
}

export function moved(zoom: Zoom, from: Grip, to: Grip, box: Box): Zoom {
  // The middle jumps when a finger lands or lifts.
  if (from.spread > 0 !== to.spread > 0) return zoom;
  const dragged = { ...zoom, x: zoom.x + to.x - from.x, y: zoom.y + to.y - from.y };
  return zoomed(dragged, from.spread > 0 ? to.spread / from.spread : 1, box);
}
