import type { Feature } from '../http/route';
import { operations } from './operations/routes';
import { signIn } from './sign-in/routes';

export const features: Feature[] = [operations, signIn];
