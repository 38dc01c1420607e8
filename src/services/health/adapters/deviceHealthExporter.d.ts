import type { HealthExporter } from '../HealthExporter';

/** Apple Health on iOS, and Health Connect on Android. */
export declare const deviceHealthExporter: HealthExporter;
