const WIDTH = 640;
const HEIGHT = 480;
const FRAME_RATE = 24;

function drawFrame(context: CanvasRenderingContext2D, elapsedS: number): void {
  function fillEllipse(color: string, x: number, y: number, width: number, height: number): void {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(x, y, width, height, 0, 0, 2 * Math.PI);
    context.fill();
  }

  const x = WIDTH / 2 + 18 * Math.sin(elapsedS * 1.3);
  const y = 220 + 6 * Math.sin(elapsedS * 2.1);
  const eyeHeight = elapsedS % 3 < 0.15 ? 1 : 9;
  context.fillStyle = 'lightsteelblue';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  fillEllipse('slateblue', WIDTH / 2, 500, 190, 170);
  fillEllipse('dimgray', x, y - 20, 104, 108);
  fillEllipse('burlywood', x, y + 8, 88, 100);
  fillEllipse('black', x - 32, y - 5, 7, eyeHeight);
  fillEllipse('black', x + 32, y - 5, 7, eyeHeight);
  fillEllipse('brown', x, y + 52, 26, 4 + 9 * Math.abs(Math.sin(elapsedS * 6)));
}

/** An animated portrait with a silent audio track, for a computer that has no camera. */
export function createDrawnStream(): { stream: MediaStream; stopDrawing(): void } {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  const timer = setInterval(() => drawFrame(context, performance.now() / 1000), 1000 / FRAME_RATE);
  const audioContext = new AudioContext();
  const audioDestination = audioContext.createMediaStreamDestination();
  // A destination without a running source produces no samples.
  const silence = new ConstantSourceNode(audioContext, { offset: 0 });
  silence.connect(audioDestination);
  silence.start();
  const stream = new MediaStream([
    ...audioDestination.stream.getTracks(),
    ...canvas.captureStream(FRAME_RATE).getTracks(),
  ]);
  return {
    stream,
    stopDrawing: () => {
      clearInterval(timer);
      void audioContext.close();
    },
  };
}
