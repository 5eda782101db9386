const PeopleFinder = () => null;

export default PeopleFinder;
