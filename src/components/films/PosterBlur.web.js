import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { resolveUrl } from '../../utils/resolveUrl';

// A full-screen CSS blur drops frames during a swipe. Stretching a tiny canvas looks the same.
const WIDTH = 12;
const HEIGHT = 18;
const BLUR_RADIUS = 1.5;
// Puts the blur's faded edges outside the canvas.
const MARGIN = 2 * BLUR_RADIUS;
// A canvas decodes its image on the main thread, so cards that are swiped at once are left out.
const DEBOUNCE_DELAY_MS = 600;
const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' };

function createBlurredCanvas(image) {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  Object.assign(canvas.style, FILL_STYLE);
  const context = canvas.getContext('2d', { alpha: false });
  context.filter = `blur(${BLUR_RADIUS}px)`;
  context.drawImage(image, -MARGIN, -MARGIN, WIDTH + 2 * MARGIN, HEIGHT + 2 * MARGIN);
  return canvas;
}

/** The compositor runs the fade, so it takes no time from the next drag. */
function fadeInCanvas(container, canvas, durationMs) {
  const previousCanvas = container.lastChild;
  container.append(canvas);
  canvas.animate({ opacity: [0, 1] }, durationMs).onfinish = () => previousCanvas?.remove();
}

export default function PosterBlur({ url, fadeDurationMs }) {
  const { serverUrl } = useServices();
  const containerRef = useRef(null);

  useEffect(() => {
    const container = containerRef.current;
    const image = new window.Image();
    image.onload = () => fadeInCanvas(container, createBlurredCanvas(image), fadeDurationMs);
    const delayMs = container.hasChildNodes() ? DEBOUNCE_DELAY_MS : 0;
    const timer = setTimeout(() => (image.src = resolveUrl(serverUrl, url)), delayMs);
    return () => {
      clearTimeout(timer);
      image.onload = null;
    };
  }, [serverUrl, url, fadeDurationMs]);

  return <div ref={containerRef} style={FILL_STYLE} />;
}
