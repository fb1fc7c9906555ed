import { getState, watchStateValue } from './store';

/** Fails with a network error in airplane mode, also when the request is already in flight. */
export class SimulatedXmlHttpRequest extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null) {
    if (getState().isAirplaneMode) {
      setTimeout(() => this.failRequest());
      return;
    }
    const unsubscribe = watchStateValue('isAirplaneMode', () => this.failRequest());
    this.addEventListener('loadend', unsubscribe);
    super.send(body);
  }

  private failRequest() {
    this.dispatchEvent(new ProgressEvent('error'));
    this.abort();
  }
}
