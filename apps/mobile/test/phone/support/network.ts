import { phone } from "./phone";

/** As much of React Native's XMLHttpRequest as axios uses. It opens no socket. */
export class InMemoryRequest {
  onloadend = null;
  headers = new Headers();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers.set(name, value);
  }

  async send(body) {
    if (!phone.isOnline) return this.onerror();
    const { url, method, headers } = this;
    const reply = await phone.server.answer(new Request(url, { method, headers, body }));
    Object.assign(this, { status: reply.status, responseText: await reply.text() });
    this.onloadend();
  }
}
