import {
  useEffect,
  useEffectEvent,
  useRef,
  type ChangeEvent,
  type CSSProperties,
} from 'react';
import { View } from 'react-native';
import {
  greyFrame,
  type CameraHandle,
  type ViewfinderProps,
} from '../../../src/services/device';
import { drawWithin, keepPhoto } from './photoFiles';

function drawEmptyLot(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d')!;
  const scene = context.createLinearGradient(0, 0, 0, canvas.height);
  scene.addColorStop(0, '#16263f');
  scene.addColorStop(0.6, '#5d7fa8');
  scene.addColorStop(0.6, '#2b2f38');
  scene.addColorStop(1, '#14161b');
  context.fillStyle = scene;
  context.fillRect(0, 0, canvas.width, canvas.height);
}

const cameraFacing = (scene: HTMLCanvasElement): CameraHandle => ({
  hasTorch: true,
  takePhoto: format => keepPhoto(scene, format),
  async grabFrame(longEdge) {
    const context = drawWithin(scene, longEdge);
    const { width, height } = context.canvas;
    const { data } = context.getImageData(0, 0, width, height);
    return greyFrame(data, { width, height }, 'RGBA');
  },
});

/** A camera that sees whichever picture it is given. */
export function Viewfinder({ torch, style, onReady }: ViewfinderProps) {
  const scene = useRef<HTMLCanvasElement>(null);
  const handleReady = useEffectEvent(() =>
    onReady(cameraFacing(scene.current!)),
  );

  useEffect(() => {
    drawEmptyLot(scene.current!);
    handleReady();
  }, []);

  async function handlePicture(event: ChangeEvent<HTMLInputElement>) {
    const file = event.target.files?.[0];
    const picture = file && (await createImageBitmap(file));
    if (picture && scene.current) {
      scene.current.width = picture.width;
      scene.current.height = picture.height;
      scene.current.getContext('2d')!.drawImage(picture, 0, 0);
    }
    event.target.value = '';
  }

  return (
    <>
      <View style={style}>
        <canvas
          ref={scene}
          width={1200}
          height={900}
          style={torch ? LIT : SCENE}
        />
      </View>
      <label style={CHOOSER}>
        Show the camera a picture
        <input
          type="file"
          accept="image/*"
          onChange={handlePicture}
          style={COVERING_INPUT}
        />
      </label>
    </>
  );
}

const SCENE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};
const LIT: CSSProperties = { ...SCENE, filter: 'brightness(1.3)' };
const CHOOSER: CSSProperties = {
  position: 'absolute',
  zIndex: 2,
  top: 16,
  alignSelf: 'center',
  padding: '13px 16px',
  borderRadius: 22,
  background: '#f6f7fb',
  color: '#08090c',
  font: '600 13px/18px system-ui',
};
const COVERING_INPUT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
};
