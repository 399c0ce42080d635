import { createBlock } from "./block";
import { getDrawOrders } from "./depth-order";

function createBox(overrides) {
  return createBlock({ x: [0, 10], z: [0, 10], halfWidth: 5, color: "#ffffff", ...overrides });
}

it("draws the forward part last from the bow and first from the stern", () => {
  expect(getDrawOrders([createBox({ x: [20, 30] }), createBox()])).toEqual([
    [1, 0],
    [0, 1],
    [0, 1],
    [1, 0],
  ]);
});

it("draws the starboard part last from starboard and first from port", () => {
  expect(getDrawOrders([createBox({ y: 20 }), createBox()])).toEqual([
    [1, 0],
    [1, 0],
    [0, 1],
    [0, 1],
  ]);
});

it("draws a part after the one that it stands on", () => {
  expect(getDrawOrders([createBox({ z: [10, 20] }), createBox()])).toEqual(
    new Array(4).fill([1, 0])
  );
});

it("draws what stands in a hull after her deck and before her shell", () => {
  const parts = [
    { ...createBox(), layer: "shell" },
    createBox({ z: [10, 20] }),
    { ...createBox(), layer: "deck" },
  ];
  expect(getDrawOrders(parts)).toEqual(new Array(4).fill([2, 1, 0]));
});
