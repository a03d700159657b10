import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { CARD_EXIT_DURATION_MS } from '../../theme/tokens';
import { resolveUrl } from '../../utils/resolveUrl';

// A full-screen CSS blur drops frames during a swipe. Stretching a tiny canvas looks the same.
const WIDTH = 12;
const HEIGHT = 18;
const BLUR_RADIUS = 1.5;
// Puts the blur's faded edges outside the canvas.
const MARGIN = 2 * BLUR_RADIUS;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' };

export default function PosterBlur({ url, fadeDurationMs }) {
  const { serverUrl } = useServices();
  const canvasRef = useRef(null);
  const isFirstPosterRef = useRef(true);

  useEffect(() => {
    const context = canvasRef.current.getContext('2d');
    const image = new window.Image();
    let frameId;

    function drawFrame(startTime) {
      const elapsedMs = performance.now() - startTime;
      const progress = elapsedMs < fadeDurationMs ? elapsedMs / fadeDurationMs : 1;
      context.filter = `blur(${BLUR_RADIUS}px)`;
      context.globalAlpha = progress ** 2;
      context.drawImage(image, -MARGIN, -MARGIN, WIDTH + 2 * MARGIN, HEIGHT + 2 * MARGIN);
      if (progress < 1) frameId = requestAnimationFrame(() => drawFrame(startTime));
    }

    image.onload = () => drawFrame(performance.now());
    // A canvas decodes its image on the main thread, which would stall a swiped card's exit.
    const delayMs = isFirstPosterRef.current ? 0 : CARD_EXIT_DURATION_MS;
    isFirstPosterRef.current = false;
    const timer = setTimeout(() => (image.src = resolveUrl(serverUrl, url)), delayMs);
    return () => {
      clearTimeout(timer);
      image.onload = null;
      cancelAnimationFrame(frameId);
    };
  }, [serverUrl, url, fadeDurationMs]);

  return <canvas ref={canvasRef} width={WIDTH} height={HEIGHT} style={CANVAS_STYLE} />;
}
