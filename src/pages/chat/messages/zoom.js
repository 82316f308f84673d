import clamp from 'lodash/clamp.js';
import meanBy from 'lodash/meanBy.js';

const MAX_SCALE = 5;

export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

/** The centre of the fingers on the screen, and the distance between the first two. */
export const measureTouches = touches => {
  const [first, second = first] = touches;
  return {
    count: touches.length,
    x: meanBy(touches, 'pageX'),
    y: meanBy(touches, 'pageY'),
    distance: Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY),
  };
};

/** The zoom after the fingers moved from `previous` to `current`, kept within a view of `size`. */
export const applyTouchMove = (zoom, previous, current, size) => {
  if (previous?.count !== current.count) return zoom;
  const pinchFactor = previous.distance > 0 ? current.distance / previous.distance : 1;
  const scale = clamp(zoom.scale * pinchFactor, 1, MAX_SCALE);
  const getOffset = (axis, length) => {
    const maxOffset = (length * (scale - 1)) / 2;
    const offset = (zoom[axis] * scale) / zoom.scale + current[axis] - previous[axis];
    return clamp(offset, -maxOffset, maxOffset);
  };
  return { scale, x: getOffset('x', size.width), y: getOffset('y', size.height) };
};
