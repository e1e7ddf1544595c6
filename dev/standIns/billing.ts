import { FakeBilling } from '@/test/fakes/fakeBilling';

export const billing = new FakeBilling();
