// The Park-Miller generator. Its products stay exact in a double.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Seeded chance: the same seed always gives the same sample. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
    // Small seeds begin with small draws.
    this.fraction();
    this.fraction();
  }

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return (this.state - 1) / (MODULUS - 1);
  }

  between(low: number, high: number): number {
    return low + this.fraction() * (high - low);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.fraction() * items.length)] as Item;
  }

  /** A key, as often as its share of the weights. */
  weighted<Key extends string>(weights: Partial<Record<Key, number>>): Key {
    const entries = Object.entries(weights) as [Key, number][];
    let rest = this.fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return (entries.find(([, weight]) => (rest -= weight) < 0) ?? this.pick(entries))[0];
  }
}
