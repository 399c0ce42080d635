import { getCachedThumbnail, requestThumbnail, THUMBNAIL_CACHE_SIZE } from "./thumbnail-cache";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimers());

it("renders one thumbnail in each task", () => {
  const renderUri = jest.fn(() => "uri");
  requestThumbnail("first", renderUri, jest.fn());
  requestThumbnail("second", renderUri, jest.fn());
  jest.runOnlyPendingTimers();
  expect(renderUri).toHaveBeenCalledTimes(1);
});

it("answers at once from the cache", () => {
  requestThumbnail("repeated", () => "original", jest.fn());
  jest.runAllTimers();
  const onReady = jest.fn();
  requestThumbnail("repeated", () => "rendered again", onReady);
  expect(onReady).toHaveBeenCalledWith("original");
});

it("does not render a canceled request", () => {
  const renderUri = jest.fn();
  requestThumbnail("canceled", renderUri, jest.fn())();
  jest.runAllTimers();
  expect(renderUri).not.toHaveBeenCalled();
});

it("evicts the least recently used thumbnail when it is full", () => {
  for (let index = 0; index <= THUMBNAIL_CACHE_SIZE; index++) {
    requestThumbnail(`row ${index}`, () => "uri", jest.fn());
  }
  jest.runAllTimers();
  expect([getCachedThumbnail("row 0"), getCachedThumbnail("row 1")]).toEqual([undefined, "uri"]);
});
