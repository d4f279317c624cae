import { input, print } from '../hermes/host';
import { answer, type BatchJob } from './answer';

for (const job of input<BatchJob[]>()) print(answer(job, Date.now));
