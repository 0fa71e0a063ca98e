/* eslint-env browser */

const WATCH_EVERY_MS = 400;

function say(form, part, message) {
  const holder = form.querySelector(`[data-${part}]`);
  holder.hidden = !message;
  holder.querySelector('p').textContent = message;
}

/** Resolves to the server's answer, or rejects with words fit to show. */
function send(form, file, onProgress) {
  return new Promise((resolve, reject) => {
    const body = new FormData();
    body.set('file', file);
    const request = new XMLHttpRequest();
    request.open('POST', form.action);
    request.setRequestHeader('csrf-token', form.dataset.csrf);
    request.responseType = 'json';
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / total);
    request.onerror = () =>
      reject(new Error("Couldn't be sent. Check the connection and try again"));
    request.onload = () =>
      request.status === 200 && request.response
        ? resolve(request.response)
        : reject(
            new Error(
              request.response?.message ??
                "Couldn't be sent. Reload this page and try again",
            ),
          );
    request.send(body);
  });
}

/** The file input covers its drop area, so the browser does the dropping. */
function onFiles(form, upload) {
  const input = form.querySelector('input');
  const bar = form.querySelector('progress');
  for (const type of ['dragenter', 'dragleave', 'drop']) {
    input.addEventListener(type, () =>
      input.parentElement.classList.toggle('over', type === 'dragenter'),
    );
  }
  input.addEventListener('change', async () => {
    const files = [...input.files];
    if (files.length === 0) {
      return;
    }
    say(form, 'failure', '');
    input.disabled = true;
    bar.hidden = false;
    await upload(form, files, fraction => (bar.value = fraction || 0));
    input.value = '';
    input.disabled = false;
    bar.hidden = true;
  });
}

const uploadStock = (form, [file], onProgress) =>
  send(form, file, onProgress).then(
    ({ path }) => location.assign(path),
    error => say(form, 'failure', `${file.name}: ${error.message}`),
  );

const holdPage = event => event.preventDefault();

/** One at a time, in order of name, which becomes each car's order of photos. */
async function uploadPictures(form, files, onProgress) {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const stem = file => file.name.replace(/\.\w+$/, '');
  const failures = [];
  let added = 0;
  let present = 0;

  addEventListener('beforeunload', holdPage);
  for (const [index, file] of files
    .sort((a, b) => compare(stem(a), stem(b)))
    .entries()) {
    say(
      form,
      'status',
      `Sending ${index + 1} of ${files.length}. Keep this page open.`,
    );
    try {
      const answer = await send(form, file, part =>
        onProgress((index + part) / files.length),
      );
      added += answer.added ? 1 : 0;
      present += answer.added ? 0 : 1;
    } catch (error) {
      failures.push(`${file.name}: ${error.message}`);
    }
  }
  removeEventListener('beforeunload', holdPage);
  const already = present > 0 ? ` ${present} already there.` : '';
  say(form, 'status', `${added} of ${files.length} added.${already}`);
  say(form, 'failure', failures.join('\n'));
}

async function watch(bar) {
  const response = await fetch(bar.dataset.watch).catch(() => null);
  if (response && response.status < 500) {
    const { isWorking, progress } = await response.json().catch(() => ({}));
    if (!isWorking) {
      location.reload();
      return;
    }
    if (progress > 0) {
      bar.value = progress;
    }
  }
  setTimeout(watch, WATCH_EVERY_MS, bar);
}

function offerNewPreview(button) {
  button.form.addEventListener('change', () => {
    Object.assign(button, {
      textContent: 'Update the preview',
      value: '',
      hidden: false,
    });
  });
}

const BEHAVIOURS = {
  '#stock-drop': form => onFiles(form, uploadStock),
  '#picture-drop': form => onFiles(form, uploadPictures),
  '[data-watch]': watch,
  '[name=confirm]': offerNewPreview,
};
for (const [selector, attach] of Object.entries(BEHAVIOURS)) {
  document.querySelectorAll(selector).forEach(element => attach(element));
}
