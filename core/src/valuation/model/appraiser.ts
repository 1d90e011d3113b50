import { dayNumber, type CalendarDate } from '../../calendar';
import type { Point } from '../../geo';
import type { UsableSale } from '../../properties';
import type { Plan } from '../estimate';
import type { Kernel } from './kernel';
import { Kriging, mostAlike } from './kriging';
import { indexByPlace, isSimilar, type SalesAround } from './nearby';
import { expectedLogPrice, levelAt, setResidual, type Regression } from './regression';
import { observeEach, traitsOf, type Observation, type PlacedHome, type Traits } from './traits';

export const NEIGHBORS = 50;
const FEWEST_SIMILAR_SALES = 3;

/** What was learned of a market's prices. It is plain JSON, and holds no sale. */
export interface PriceModel {
  origin: Point;
  /** The date of the oldest sale that it knows. */
  from: CalendarDate;
  regression: Regression;
  kernel: number[];
}

export interface Guess {
  home: Traits;
  logPrice: number;
  /** How unsure it is, before calibration. */
  spread: number;
  sales: readonly Observation[];
  weights: Float64Array;
}

interface Appraisal {
  asIs: Guess;
  renovated(rooms: Pick<Plan, 'beds' | 'baths'>): Guess;
}

/** Applies a model to the sales around homes, as of one date. Later sales are ignored. */
export class Appraiser<Model extends PriceModel = PriceModel> {
  readonly saleCount: number;
  private readonly salesAround: SalesAround;
  private readonly kernel: Kernel;

  constructor(
    readonly model: Model,
    sales: readonly UsableSale[],
    private readonly asOf: CalendarDate,
  ) {
    this.kernel = Float64Array.from(model.kernel);
    const known = sales.filter(({ saleDate }) => saleDate >= model.from && saleDate <= asOf);
    this.saleCount = known.length;
    this.salesAround = indexByPlace(observeEach(known, model.origin));
  }

  /** How far from the home the sales that it needs lie. */
  reachMiles(home: PlacedHome): number {
    return this.salesAround(this.traitsOf(home)).miles;
  }

  /** Null with too few sales like the home, as it stands or at its planned size. */
  appraise(subject: PlacedHome, plannedSqft = subject.sqft): Appraisal | null {
    const home = this.traitsOf(subject);
    const enlarged = { ...home, logSqft: Math.log(plannedSqft) };
    const { sales } = this.salesAround(home);
    const others = sales.filter((sale) => sale.propertyId !== home.propertyId);
    const hasPeers = (traits: Traits): boolean =>
      others.filter((sale) => isSimilar(traits, sale)).length >= FEWEST_SIMILAR_SALES;
    if (!hasPeers(home) || !hasPeers(enlarged)) return null;
    const kriging = this.krigingFor(home, sales);
    return {
      asIs: this.guess(kriging, home),
      renovated: ({ beds, baths }) => {
        // The home's own earlier prices tell of a condition that the work will undo.
        const isReusable = others.length === sales.length && plannedSqft === subject.sqft;
        const finished = { ...enlarged, renovated: 1 };
        const guess = this.guess(isReusable ? kriging : this.krigingFor(enlarged, others), finished);
        // Rooms are priced by the regression alone, so that their worth does not jump with the choice of neighbors.
        const { regression } = this.model;
        const rooms =
          expectedLogPrice(regression, { ...finished, beds, baths }) - expectedLogPrice(regression, finished);
        return { ...guess, logPrice: guess.logPrice + rooms };
      },
    };
  }

  private traitsOf(home: PlacedHome): Traits {
    const traits = traitsOf(home, dayNumber(this.asOf), this.model.origin);
    traits.level = levelAt(this.model.regression, traits);
    return traits;
  }

  private krigingFor(home: Traits, candidates: readonly Observation[]): Kriging {
    const sales = mostAlike(this.kernel, home, candidates, NEIGHBORS);
    for (const sale of sales) setResidual(this.model.regression, sale);
    return new Kriging(this.kernel, sales);
  }

  private guess(kriging: Kriging, home: Traits): Guess {
    const { residual, variance, weights } = kriging.predict(home);
    const logPrice = expectedLogPrice(this.model.regression, home) + residual;
    return { home, logPrice, spread: kriging.spreadOf(variance), sales: kriging.sales, weights };
  }
}
