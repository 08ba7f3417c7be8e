from spoorline.schemas import Schema


class PhotoUploadResult(Schema):
    photo_url: str
