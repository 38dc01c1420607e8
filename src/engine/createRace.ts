import type { RacePlan } from '../types/race';
import { AnyPathRace } from './anyPath/AnyPathRace';
import { DistanceRace } from './distanceRace/DistanceRace';
import type { Race } from './Race';
import { RouteRace } from './race/RouteRace';

export function createRace(plan: RacePlan): Race {
  switch (plan.kind) {
    case 'route':
      return new RouteRace(plan);
    case 'distance':
      return new DistanceRace(plan);
    case 'anyPath':
      return new AnyPathRace(plan);
  }
}
