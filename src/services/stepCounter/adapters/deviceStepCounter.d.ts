import type { StepCounter } from '../StepCounter';

/** Core Motion's step history on iOS, and the local step-counter module on Android. */
export declare const deviceStepCounter: StepCounter;
