import { DAY } from './naiveRings';
import { PHONE_STEPS } from './phoneSteps';
import { USER_STEPS } from './userSteps';
import { createWorld } from './world';

const {
  SIMULATION_SEED = 1,
  SIMULATION_RUNS = 1,
  SIMULATION_DAYS = 180,
} = process.env;
const seeds = Array.from(
  { length: +SIMULATION_RUNS },
  (_, run) => +SIMULATION_SEED + run,
);
const MS_PER_DAY_ALLOWED = 500;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.clearAllTimers());

/** A visit of a few steps, during which writes may fail and the app may be killed. */
async function visit(world, log) {
  const { random, phone, services } = world;
  const writes = random.chance(0.2) ? random.between(0, 12) : Infinity;
  const calls = random.chance(0.3) ? random.between(0, 150) : Infinity;
  log(`visit with ${writes} writes and ${calls} calls`);
  services.storage.failWrites(writes);
  await phone.within(calls, async () => {
    await world.open();
    for (
      let left = random.between(1, 3);
      left > 0 && phone.isRunning();
      left--
    ) {
      const [name, step] = random.oneOf(Object.entries(USER_STEPS));
      log(`  ${name}`);
      await step(world);
      // Otherwise the listeners work while the next step does.
      await (random.chance(0.5)
        ? world.settle()
        : jest.advanceTimersByTime(200));
    }
    await world.settle();
  });
  services.storage.mend();
}

test.each(seeds)(
  `${SIMULATION_DAYS} days of use and faults lose nothing (seed %i)`,
  async seed => {
    const world = createWorld(seed);
    const { system, reminders } = world.services;
    const end = system.now() + SIMULATION_DAYS * DAY;
    const story = [];
    const log = line =>
      story.push(
        `${new Date(system.now()).toISOString()} ${system.region().zone} ${line}`,
      );

    try {
      while (system.now() < end) {
        if (world.random.chance(0.35)) {
          await visit(world, log);
        } else {
          const [name, step] = world.random.oneOf(Object.entries(PHONE_STEPS));
          log(name);
          await world.phone.within(Infinity, async () => step(world));
        }
        world.checkAlways();
      }
      await PHONE_STEPS.restart(world);
    } catch (error) {
      throw new Error(
        `${error.stack}\n\nAfter:\n${story.slice(-15).join('\n')}`,
      );
    }
    expect(reminders.rung.length).toBeGreaterThan(0);
  },
  SIMULATION_DAYS * MS_PER_DAY_ALLOWED,
);
