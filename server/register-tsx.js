// Lets worker threads load TypeScript when the server runs from source. The build does not use it.
import { register } from 'tsx/esm/api';

register();
