const NewsCard = () => null;

export default NewsCard;
