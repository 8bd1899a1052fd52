import {resetCanvas} from './canvas';

/** Copies webcam frames to `canvas` until `signal` aborts. Rejects if the webcam cannot start. */
export const streamWebcam = async (
  canvas: HTMLCanvasElement,
  signal: AbortSignal,
) => {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', height: {ideal: 2160}},
  });
  try {
    const video = document.createElement('video');
    video.muted = true;
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      const size = {width: video.videoWidth, height: video.videoHeight};
      resetCanvas(canvas, size).drawImage(video, 0, 0);
      await new Promise(requestAnimationFrame);
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
};
