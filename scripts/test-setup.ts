import { buildServer } from './build-server';

/** Some tests run the built command. */
export default function setup(): Promise<void> {
  return buildServer();
}
