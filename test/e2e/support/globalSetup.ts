import { startBrowserStack } from '../../support/browserStack';

export default async function startSharedStack() {
  const stack = await startBrowserStack();
  // Worker processes inherit the environment.
  process.env.STACK_URLS = JSON.stringify(stack.urls);
  return stack.stop;
}
