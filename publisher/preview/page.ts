export const EVENTS_PATH = '/preview-events';

/** What the open page is told after each attempt to publish. */
export interface PreviewState {
  version?: string;
  failure?: string;
}

/** The app's page, made to reload for a new version and to show why there is none. */
export function following(html: string, { version }: PreviewState) {
  const addition = `
<pre id="preview-failure" role="alert" hidden style="position: fixed; inset: 0 0 auto; z-index: 9999;
  max-height: 50%; margin: 0; padding: 16px; overflow: auto; white-space: pre-wrap;
  font: 13px/1.5 monospace; background: #5c1410; color: #fff"></pre>
<script>
  new EventSource('${EVENTS_PATH}').onmessage = ({ data }) => {
    const { version, failure } = JSON.parse(data);
    if (version !== ${JSON.stringify(version)}) location.reload();
    const notice = document.getElementById('preview-failure');
    Object.assign(notice, { hidden: !failure, textContent: failure });
  };
</script>`;
  return html.replace('</body>', (end) => addition + end);
}
