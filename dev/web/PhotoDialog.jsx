import {useSyncExternalStore} from 'react';
import SAMPLES from '../samples/credits.json';

const SAMPLE_URLS = import.meta.glob('../samples/*.jpg', {
  eager: true,
  import: 'default',
});

/** Simulates the system's camera and photo library. */
export function PhotoDialog({photoPicker}) {
  const isOpen = useSyncExternalStore(
    photoPicker.subscribe,
    () => photoPicker.isOpen,
  );

  async function selectSample(url) {
    const response = await fetch(url);
    photoPicker.closePicker(await response.blob());
  }

  return (
    isOpen && (
      <dialog
        ref={dialog => dialog?.showModal()}
        className="picker"
        aria-label="Choose a photo"
        onCancel={() => photoPicker.closePicker(null)}>
        <h2>Choose a photo</h2>
        <input
          type="file"
          aria-label="Photo file"
          onChange={({target}) => photoPicker.closePicker(target.files[0])}
        />
        <div className="samples">
          {SAMPLES.map(({fileName, title, author, license}) => {
            const url = SAMPLE_URLS[`../samples/${fileName}`];
            return (
              <button key={fileName} onClick={() => selectSample(url)}>
                <img src={url} alt={title} />
                <small>
                  {author}, {license}
                </small>
              </button>
            );
          })}
        </div>
        <button onClick={() => photoPicker.closePicker(null)}>Cancel</button>
      </dialog>
    )
  );
}
